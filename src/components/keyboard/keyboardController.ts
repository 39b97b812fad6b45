// Under this provider, React Native's own KeyboardAvoidingView gets no events in an Android modal.
export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
