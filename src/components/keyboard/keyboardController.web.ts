// A browser moves the focused field above its own keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView } from 'react-native';
