export * from "./setAttendance";
