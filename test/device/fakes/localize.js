// Fake of react-native-localize.
export const getCountry = () => 'DE'
export const uses24HourClock = () => true
