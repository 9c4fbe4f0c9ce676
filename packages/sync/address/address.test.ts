import { describe, expect, it } from "vitest";

import { formatHostAddress, parseHostAddress } from "./hostAddress";
import { extractJoinCode, formatJoinLink, parseJoinLink } from "./joinLink";

describe("parseHostAddress", () => {
  it.each([
    "192.0.2.24",
    "  192.0.2.24 ",
    "192. 0. 2. 24",
    "192 0 2 24",
    "192,0,2,24",
    "192.000.002.024",
    "192.0.2.24.",
    "192.0.2.24:",
    "HTTP://192.0.2.24/",
    "ws://192.0.2.24:47800",
    "１９２．０．２．２４",
  ])("reads %j", (text) => {
    expect(parseHostAddress(text).value).toEqual({ host: "192.0.2.24", port: 47800 });
  });

  it("reads a port", () => {
    expect(parseHostAddress("192.0.2.24 : 47801").value.port).toBe(47801);
  });

  it.each([
    [" ", "empty"],
    ["192.0.2", "invalidHost"],
    ["192.0.2.2 4", "invalidHost"],
    ["192.0.2.256", "invalidHost"],
    ["192.0.2.0x18", "invalidHost"],
    ["example.test", "invalidHost"],
    ["1".repeat(101), "invalidHost"],
    ["192.0.2.24:0", "invalidPort"],
    ["192.0.2.24:65536", "invalidPort"],
    ["192.0.2.24:80@example.test", "invalidPort"],
  ])("refuses %j as %s", (text, refusal) => {
    expect(parseHostAddress(text)).toEqual({ isOk: false, refusal });
  });
});

it.each([
  [47800, "192.0.2.24"],
  [47801, "192.0.2.24:47801"],
])("formats an address with port %i as %s", (port, text) => {
  expect(formatHostAddress({ host: "192.0.2.24", port })).toBe(text);
});

describe("join links", () => {
  it("carries the address and the code", () => {
    const link = { address: "192.0.2.24:47801", code: "0427" };

    expect(parseJoinLink(formatJoinLink(link))).toEqual(link);
  });

  it("omits an unknown address", () => {
    expect(formatJoinLink({ code: "0427" })).toBe("waypick://join?code=0427");
  });

  it.each(["waypick://", "waypick://joined?code=1", "https://join?code=1"])("ignores %s", (url) => {
    expect(parseJoinLink(url)).toBeNull();
  });
});

it("extracts a join code from text with spaces", () => {
  expect(extractJoinCode(" 48 27 ")).toBe("4827");
});
