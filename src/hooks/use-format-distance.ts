import { formatDistance } from "@/lib/format";
import { useMe } from "./use-me";

/** Returns a formatter for distances in the user's units. */
export function useFormatDistance(): (distanceMeters: number) => string {
  const { units } = useMe();
  return (distanceMeters) => formatDistance(distanceMeters, units);
}
