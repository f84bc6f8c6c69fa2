import { AppRegistry, TextInput } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import './fonts.css';
import './frame.css';

// BottomSheetTextInput calls this on blur; react-native-web has the old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
