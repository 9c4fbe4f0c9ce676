export * from "./choiceText";
export * from "./explanations";
export * from "./gradeColumn";
export * from "./numberText";
export * from "./textContext";
