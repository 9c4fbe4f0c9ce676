import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type StackActionHelpers,
  StackActions,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from "@react-navigation/native";
import type { ReactElement } from "react";

import { usePlatform } from "../platform";
import type { RootParamList } from "../routes";

type StackState = StackNavigationState<ParamListBase>;
type StackOptions = { isSwipeBackEnabled?: boolean };
type StackNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  StackState,
  StackOptions,
  EventMapBase,
  unknown
>;

function StackNavigator(props: StackNavigatorProps): ReactElement {
  const { StackView } = usePlatform();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    StackOptions,
    EventMapBase
  >(StackRouter, props);

  const screens = state.routes.map(({ key }) => ({
    key,
    isSwipeBackEnabled: descriptors[key]?.options.isSwipeBackEnabled ?? true,
    content: descriptors[key]?.render(),
  }));

  function popScreens(key: string, dismissCount: number): void {
    navigation.dispatch({ ...StackActions.pop(dismissCount), source: key, target: state.key });
  }

  return (
    <NavigationContent>
      <StackView screens={screens} onDismiss={popScreens} />
    </NavigationContent>
  );
}

type RootStackTypes = NavigatorTypeBagBase & {
  ParamList: RootParamList;
  ScreenOptions: StackOptions;
  Navigator: typeof StackNavigator;
};

export const RootStack: TypedNavigator<RootStackTypes> = createNavigatorFactory(StackNavigator)();
