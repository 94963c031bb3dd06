export const FORD = {
  P1234: 'Fuel pump driver module is not responding'
}
