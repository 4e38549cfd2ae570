import type { ReactElement } from "react";

import { DetailHeader } from "@/components/DetailHeader";
import { FactList, type Fact } from "@/components/FactList";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";

// Keep these statements in agreement with PRIVACY.md.

const PUBLIC_DATA: Fact[] = [
  {
    icon: "trophy-outline",
    title: "Your handle and points",
    text: "On Top Dog. The Nearby board shows that you're in the region, never where.",
  },
  {
    icon: "camera-outline",
    title: "Your reports and confirmations",
    text: "The store, price and time, and the photo with its location tags removed.",
  },
];

const PRIVATE_DATA: Fact[] = [
  {
    icon: "email-outline",
    title: "E-mail and birth date",
    text: "To sign you in and check your age.",
  },
  {
    icon: "map-marker-outline",
    title: "Locations",
    text: "Your home, roughly where you last opened Bluetick, and where you took each photo or confirmed a bottle.",
  },
  {
    icon: "crosshairs",
    title: "Hunt list, alerts and blocks",
    text: "Along with your settings and the address for this phone's notifications.",
  },
  {
    icon: "flag-outline",
    title: "Flags",
    text: "Moderators see the reason you gave, not who gave it.",
  },
];

const DATA_HANDLING: Fact[] = [
  {
    icon: "image-outline",
    title: "Photos you don't report",
    text: "Only you and moderators can open them. They're deleted after 14 days.",
  },
  {
    icon: "bug-outline",
    title: "Crashes and maps",
    text: "Google gets crash reports, without your e-mail or location, and sees which area a map shows.",
  },
  {
    icon: "delete-outline",
    title: "Deleting your account",
    text: "Removes your details, locations, photos and points. Sightings stay, from a “former hunter”.",
  },
];

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen isScrollable header={<DetailHeader title="Your data" />}>
      <SectionHeader title="Other hunters see" />
      <FactList facts={PUBLIC_DATA} />
      <SectionHeader title="Stored, but private" />
      <FactList facts={PRIVATE_DATA} tone="fresh" />
      <SectionHeader title="Good to know" />
      <FactList facts={DATA_HANDLING} tone="stale" />
    </Screen>
  );
}
