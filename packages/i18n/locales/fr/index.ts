import attendance from "./attendance.json";
import common from "./common.json";
import conflicts from "./conflicts.json";
import dashboard from "./dashboard.json";
import events from "./events.json";
import exportMessages from "./export.json";
import hosting from "./hosting.json";
import join from "./join.json";
import reports from "./reports.json";
import results from "./results.json";
import runEditor from "./runEditor.json";
import settings from "./settings.json";
import setup from "./setup.json";
import timing from "./timing.json";

export const frResources = {
  attendance,
  common,
  conflicts,
  dashboard,
  events,
  export: exportMessages,
  hosting,
  join,
  reports,
  results,
  runEditor,
  settings,
  setup,
  timing,
};
