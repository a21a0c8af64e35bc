import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const NEW_DATE = new Date("2027-03-02T15:00:00Z");
const NEW_DATE_TIME = new Date("2027-03-02T23:30:00Z");

function renderPicker() {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      label="Opens"
      value={new Date("2027-03-01T15:00:00Z")}
      formattedValue="Mar 1, 9:00 AM"
      timeZone="America/Chicago"
      onChange={onChange}
    />,
  );
  return onChange;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function confirmDialog(date: Date) {
  getOpenDialog().onValueChange?.(undefined as never, date);
}

if (Platform.OS === "android") {
  it("asks for the time on the chosen date, in the campus time zone", () => {
    renderPicker();
    fireEvent.press(screen.getByRole("button", { name: "Opens, Mar 1, 9:00 AM" }));

    confirmDialog(NEW_DATE);

    expect(getOpenDialog()).toMatchObject({
      mode: "time",
      value: NEW_DATE,
      timeZoneName: "America/Chicago",
    });
  });

  it("reports one change, after both dialogs", () => {
    const onChange = renderPicker();
    fireEvent.press(screen.getByRole("button"));

    confirmDialog(NEW_DATE);
    confirmDialog(NEW_DATE_TIME);

    expect(onChange.mock.calls).toEqual([[NEW_DATE_TIME]]);
  });
} else {
  it("edits date and time together, in the campus time zone", () => {
    const onChange = renderPicker();
    const [props] = jest.mocked(NativeDateTimePicker).mock.lastCall!;

    props.onValueChange?.(undefined as never, NEW_DATE_TIME);

    expect(props).toMatchObject({ mode: "datetime", timeZoneName: "America/Chicago" });
    expect(onChange.mock.calls).toEqual([[NEW_DATE_TIME]]);
  });
}
