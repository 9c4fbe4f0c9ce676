jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// On Android, the date picker requires these native modules when it is imported.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({}));
}
