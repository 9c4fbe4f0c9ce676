import type { EventData, Run, Runner } from "@waypick/domain";

import { buildCourse, buildEvent, buildRun, buildRunner, createTestId } from "../builders";

const STARTED_AT = Date.UTC(2027, 0, 12, 9);
const TEAM_ID = createTestId(5000);

function getInstant(elapsedSec: number): number {
  return STARTED_AT + elapsedSec * 1000;
}

function createRunner(order: number, displayName: string, fields: Partial<Runner>): Runner {
  const id = createTestId(100 + order);
  return buildRunner({ id, order, displayName, readySince: STARTED_AT, ...fields });
}

/**
 * A closed lesson with an 18-minute limit and one of each special case. Its results:
 *
 * | Rank | Runner | Points | Time  | Index | Grade | Case                               |
 * | 1    | Noah   | 230    | 18:35 | 8.25  | 20.0  | Last run late and over time (−10)  |
 * | 2    | Ana    | 140    | 8:00  | 17.50 | 12.2  | Pair with Leo, tied                |
 * | 2    | Leo    | 140    | 8:00  | 17.50 | 12.2  |                                    |
 * | 4    | Inès   | 100    | 11:40 | 8.57  | 8.7   | Wrong controls, then corrected run |
 * | 5    | Mia    | 40     | 14:10 | 1.41  | 3.5   | Void run, 0 over time, retired     |
 * | –    | Hugo   | 0      | 0:00  | 0.00  | –     | Absent                             |
 * | –    | Zoé    | 40     | 3:20  | 12.00 | –     | Excused after one run              |
 *
 * Register order: Ana, Hugo, Inès, Leo, Mia, Zoé, Noah.
 */
export function createReferenceLesson(): EventData {
  const ana = createRunner(0, "Ana Silva", { group: "6B" });
  const hugo = createRunner(1, "Hugo Lambert", {
    group: "6B",
    attendance: "absent",
    readySince: null,
  });
  const ines = createRunner(2, "Inès Benali", { group: "6B" });
  const leo = createRunner(3, "Leo Fischer", { group: "6B" });
  const mia = createRunner(4, "Mia Jensen", { group: "6C" });
  const zoe = createRunner(5, "Zoé Girard", { group: "6C", attendance: "excused" });
  const noah = createRunner(6, "Noah Cohen", { group: "6C" });

  const a = buildCourse({
    id: createTestId(1000),
    order: 0,
    label: "A",
    points: 40,
    thresholdSec: 240,
    penaltyMode: "none",
  });
  const b = buildCourse({ id: createTestId(1001), order: 1, label: "B", thresholdSec: 420 });
  const c = buildCourse({
    id: createTestId(1002),
    order: 2,
    label: "C",
    points: 150,
    thresholdSec: 300,
    penaltyMode: "zeroOver",
  });

  // Seconds from the session's start: decision start, start, finish.
  const rows: [Runner, string, number, number, number, Partial<Run>?][] = [
    [ana, a.id, 0, 12, 192, { teamId: TEAM_ID }],
    [leo, a.id, 0, 12, 192, { teamId: TEAM_ID }],
    [ana, b.id, 192, 201, 501],
    [leo, b.id, 192, 222, 522],
    [ines, b.id, 0, 20, 340, { status: "abandoned", abandonReason: "mispunch" }],
    [ines, b.id, 340, 350, 730, { correctedAt: getInstant(900) }],
    [mia, b.id, 0, 5, 35, { status: "void" }],
    [mia, c.id, 35, 50, 450],
    [mia, c.id, 450, 470, 710, { status: "abandoned", abandonReason: "retired" }],
    [mia, a.id, 710, 735, 945],
    [zoe, a.id, 0, 8, 208],
    [noah, a.id, 0, 10, 240],
    [noah, b.id, 240, 255, 665],
    [noah, b.id, 665, 685, 1160],
  ];
  const runs = rows.map(
    ([runner, courseId, decisionStartSec, startSec, finishSec, fields], index) =>
      buildRun({
        id: createTestId(10_000 + index),
        runnerId: runner.id,
        courseId,
        decisionStartAt: getInstant(decisionStartSec),
        chosenAt: getInstant(startSec),
        finishedAt: getInstant(finishSec),
        updatedAt: getInstant(finishSec),
        lamport: 2,
        ...fields,
      }),
  );

  const event = buildEvent({
    status: "closed",
    sessionLimitSec: 1080,
    createdAt: STARTED_AT,
    startedAt: STARTED_AT,
    closedAt: getInstant(1200),
    updatedAt: getInstant(1200),
  });
  return { event, runners: [ana, hugo, ines, leo, mia, zoe, noah], courses: [a, b, c], runs };
}
