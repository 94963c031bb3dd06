import { createNativeStackNavigator } from '@react-navigation/native-stack'

const Stack = createNativeStackNavigator()

/** `screens` maps route names to components, the initial one first. */
export function ScreenStack({ screens, optionsByName = {} }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} options={optionsByName[name]} />
      ))}
    </Stack.Navigator>
  )
}
