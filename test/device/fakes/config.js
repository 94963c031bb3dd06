// Fake of react-native-config: the variables of .env, which a test assigns.
export default {}
