import type { Results, RunnerResult } from "@waypick/domain";

import type { RunEditorTarget } from "../../runEditor/RunEditorSheet";

export type RunnerCardProps = { results: Results; result: RunnerResult };

export type OpenRunEditor = (target: RunEditorTarget) => void;
