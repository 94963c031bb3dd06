// Fake of react-native-video: a host component whose props a test can read.
export default 'Video'
