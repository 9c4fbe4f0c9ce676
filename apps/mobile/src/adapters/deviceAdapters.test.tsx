import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createI18n } from "@waypick/i18n";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { I18nextProvider } from "react-i18next";
import { AppState, BackHandler, Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { deviceInfo } from "./deviceInfo";
import { filePicker } from "./filePicker";
import { haptics } from "./haptics";
import { NativeDatePicker } from "./NativeDatePicker";
import { NativeStackView } from "./NativeStackView";
import { backButton, lifecycle } from "./system";
import { wakeLock } from "./wakeLock";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: class {
    size = 2;
    text = async () => "{}";
    delete() {}
  },
}));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Medium: "medium" },
  impactAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

describe("lifecycle", () => {
  it("reports the background but not the inactive state of a system prompt", () => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    for (const state of ["inactive", "active", "inactive", "background", "active"])
      emitChange(state);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe("backButton", () => {
  it("consumes the press, so that navigation does not pop the screen", () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    backButton.subscribe(() => {});
    const [, handlePress] = addEventListener.mock.lastCall;

    expect(handlePress()).toBe(true);
  });
});

describe("wakeLock", () => {
  it("releases one lock without releasing another", () => {
    const releaseFirst = wakeLock.acquire();
    wakeLock.acquire();

    releaseFirst();

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(firstTag).not.toBe(secondTag);
    expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  });
});

describe("haptics", () => {
  it("plays a tap as a medium impact", () => {
    impactAsync.mockResolvedValue(undefined);

    haptics.play("tap");

    expect(impactAsync).toHaveBeenCalledWith("medium");
  });
});

describe("deviceInfo", () => {
  it("takes the decimal separator from the first locale", () => {
    getLocales.mockReturnValue([
      { languageCode: "fr", decimalSeparator: "," },
      { languageCode: "en", decimalSeparator: "." },
    ]);

    expect(deviceInfo.getLocale()).toEqual({ languageCodes: ["fr", "en"], decimalSeparator: "," });
  });
});

describe("filePicker", () => {
  it("returns null when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  it("reports the size of the cached copy, which the picker may omit", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///a.json", name: "a.json" }] });

    expect(await filePicker.pickFile()).toMatchObject({ fileName: "a.json", byteCount: 2 });
  });

  it("deletes the cached copy once it is read", async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///a.json", name: "a.json" }] });
    const deleteFile = jest.spyOn(File.prototype, "delete");

    await (await filePicker.pickFile()).readText();

    expect(deleteFile).toHaveBeenCalledTimes(1);
  });
});

describe("NativeStackView", () => {
  it("reports a screen that the edge swipe dismissed", () => {
    const onDismiss = jest.fn();
    const screens = [{ key: "results", isSwipeBackEnabled: true, content: null }];
    render(<NativeStackView screens={screens} onDismiss={onDismiss} />);

    screen
      .UNSAFE_getByType(ScreenStackItem)
      .props.onDismissed({ nativeEvent: { dismissCount: 1 } });

    expect(onDismiss).toHaveBeenCalledWith("results", 1);
  });
});

describe("NativeDatePicker", () => {
  function pickDate(date) {
    if (Platform.OS === "ios") {
      fireEvent(screen.getByLabelText("Date"), "valueChange", {}, date);
      return;
    }
    const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
    fireEvent.press(screen.getByRole("button", { name: "Date, Tue 12 Jan 2027" }));
    open.mock.lastCall[0].onValueChange({}, date);
  }

  it("reports the picked day as a local calendar date", () => {
    const onChange = jest.fn();
    render(
      <I18nextProvider i18n={createI18n("en")}>
        <NativeDatePicker label="Date" date="2027-01-12" onChange={onChange} />
      </I18nextProvider>,
    );

    pickDate(new Date(2027, 0, 19, 23, 30));

    expect(onChange).toHaveBeenCalledWith("2027-01-19");
  });
});
