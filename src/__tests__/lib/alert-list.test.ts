import { insertDayLabels, markPagesRead } from "@/lib/alert-list";
import { createAlert, createAlertPage } from "../support/sighting-factories";

// Times have no offset, so that they are local in every time zone.
const NOW = new Date("2027-01-09T08:00");

function getRowLabels(sentAtTimes: string[]) {
  const alerts = sentAtTimes.map((sentAt) => createAlert({ sentAt }));
  return insertDayLabels(alerts, NOW).map((row) => ("dayLabel" in row ? row.dayLabel : "alert"));
}

test.each([
  ["2027-01-09T00:00", "Today"],
  ["2027-01-08T23:59", "Yesterday"],
  ["2027-01-07T12:00", "Thursday"],
  ["2027-01-03T00:00", "Sunday"],
  ["2027-01-02T23:59", "Jan 2"],
])("labels %s as %s", (sentAt, expectedLabel) => {
  expect(getRowLabels([sentAt])).toEqual([expectedLabel, "alert"]);
});

test("inserts one label per day", () => {
  expect(getRowLabels(["2027-01-09T07:00", "2027-01-09T01:00", "2027-01-08T20:00"])).toEqual([
    "Today",
    "alert",
    "alert",
    "Yesterday",
    "alert",
  ]);
});

test("counts an alert that is marked read twice only once", () => {
  const alert = createAlert();
  const pages = markPagesRead([createAlertPage([alert, createAlert()])], NOW, alert.sightingId);

  expect(markPagesRead(pages, NOW, alert.sightingId)).toMatchObject([{ unreadCount: 1 }]);
});
