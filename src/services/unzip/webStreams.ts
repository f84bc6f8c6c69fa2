// zip.js is built on web streams, which Hermes lacks.
import 'web-streams-polyfill/polyfill';
