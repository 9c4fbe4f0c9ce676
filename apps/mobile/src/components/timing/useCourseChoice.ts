import {
  isRunnerReady,
  MAX_PARTNER_COUNT,
  type Runner,
  type SharedCourse,
  selectLastPartnerIds,
} from "@waypick/domain";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useBoard, useBoardView } from "./boardContext";

export type CourseChoice = {
  courses: readonly SharedCourse[];
  finishedCourseIds: ReadonlySet<string>;
  partners: Runner[];
  /** Ready runners who can join. Empty when the team is full. */
  candidates: Runner[];
  isPickingPartner: boolean;
  setIsPickingPartner(isPickingPartner: boolean): void;
  addPartner(partnerId: string): void;
  removePartner(partnerId: string): void;
  chooseCourse(courseId: string): void;
};

/** The partners of the runner's last run are preselected, when they are ready. */
export function useCourseChoice(runnerId: string): CourseChoice {
  const { startRuns } = useBoard();
  const view = useBoardView((currentView) => currentView);
  const readyRunners = view.runners
    .filter((entry) => isRunnerReady(entry) && entry.runner.id !== runnerId)
    .map((entry) => entry.runner);

  const [partnerIds, setPartnerIds] = useState(() => {
    const lastPartnerIds = selectLastPartnerIds(view.runs, runnerId);
    return readyRunners.map(({ id }) => id).filter((id) => lastPartnerIds.includes(id));
  });
  const [isPickingPartner, setIsPickingPartner] = useState(false);

  // After a search, the keyboard would cover the courses.
  useEffect(() => Keyboard.dismiss(), []);

  const partners = readyRunners.filter(({ id }) => partnerIds.includes(id));
  const readyPartnerIds = partners.map(({ id }) => id);
  const finishedRuns = view.runs.filter(
    (run) => run.runnerId === runnerId && run.status === "finished",
  );
  return {
    courses: view.courses,
    finishedCourseIds: new Set(finishedRuns.map((run) => run.courseId)),
    partners,
    candidates:
      partners.length < MAX_PARTNER_COUNT
        ? readyRunners.filter(({ id }) => !partnerIds.includes(id))
        : [],
    isPickingPartner,
    setIsPickingPartner,
    addPartner(partnerId) {
      setPartnerIds([...readyPartnerIds, partnerId]);
      setIsPickingPartner(false);
    },
    removePartner: (partnerId) => setPartnerIds(readyPartnerIds.filter((id) => id !== partnerId)),
    chooseCourse: (courseId) => startRuns({ runnerIds: [runnerId, ...readyPartnerIds], courseId }),
  };
}
