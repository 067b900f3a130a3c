import { useNavigation } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

/** Route names and their parameters. Each feature adds its own in its `routes.ts`. */
export interface RouteParams {
  Tabs: undefined
}

export type ParamList = { [Name in keyof RouteParams]: RouteParams[Name] }

export type ScreenProps<Name extends keyof ParamList> = NativeStackScreenProps<ParamList, Name>

export type Screens = { [Name in keyof ParamList]?: ComponentType<ScreenProps<Name>> }

export function useAppNavigation(): NativeStackNavigationProp<ParamList> {
  return useNavigation()
}
