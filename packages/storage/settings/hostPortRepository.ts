import { createIntegerSchema } from "@waypick/domain";

import { createValueRepository, type StorageContext, type ValueRepository } from "../common";

/** The TCP port that this device last hosted on. */
export function createHostPortRepository(context: StorageContext): ValueRepository<number> {
  return createValueRepository(context, "hostPort", createIntegerSchema(1, 65_535));
}
