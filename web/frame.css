html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* On a wide window the body is the phone; its transform keeps modals inside. */
@media (min-width: 600px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #8993a4;
    overflow: hidden;
  }
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    transform: translateZ(0);
  }
}

/* A covered screen keeps its size, as on a phone. With none, a list would draw every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
