import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { EventConfig, EventData } from "@waypick/domain";
import Route from "lucide-react-native/icons/route";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { createTabOptions, TAB_NAVIGATOR_PROPS } from "../common/TabBar";
import { CoursesTab } from "./courses/CoursesTab";
import { RunnersTab } from "./runners/RunnersTab";
import { SetupLayout } from "./SetupLayout";
import { ScoringTab } from "./scoring/ScoringTab";
import { createSetupStore, SetupStoreContext, type SetupTab } from "./setupStore";

const Tabs = createBottomTabNavigator<Record<SetupTab, undefined>>();

const TABS = [
  { name: "Runners", icon: Users, component: RunnersTab },
  { name: "Courses", icon: Route, component: CoursesTab },
  { name: "Scoring", icon: SlidersHorizontal, component: ScoringTab },
] as const;

type SetupTabsProps = {
  isNew: boolean;
  getData: () => EventData;
  onSave: (config: EventConfig) => Promise<void>;
};

export function SetupTabs({ isNew, getData, onSave }: SetupTabsProps): ReactElement {
  const { t } = useTranslation("setup");
  const [store] = useState(() => createSetupStore(getData));
  return (
    <SetupStoreContext value={store}>
      <Tabs.Navigator
        {...TAB_NAVIGATOR_PROPS}
        layout={({ state, navigation, children }) => (
          <SetupLayout
            isNew={isNew}
            tab={TABS[state.index]?.name ?? "Runners"}
            onOpenTab={(tab) => navigation.navigate(tab)}
            onSave={onSave}
          >
            {children}
          </SetupLayout>
        )}
      >
        {TABS.map(({ name, icon, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={createTabOptions(t(`tabs.${name}`), icon)}
          />
        ))}
      </Tabs.Navigator>
    </SetupStoreContext>
  );
}
