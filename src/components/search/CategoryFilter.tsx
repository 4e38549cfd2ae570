import type { ReactNode } from "react";
import { ChipRow } from "@/components/ChipRow";
import type { BottleCategory } from "@/lib/api/generated";
import { CATEGORY_OPTIONS } from "@/lib/bottle-facts";

const FILTER_OPTIONS = [{ value: undefined, label: "All" }, ...CATEGORY_OPTIONS];

interface CategoryFilterProps {
  category: BottleCategory | undefined;
  onChange: (category: BottleCategory | undefined) => void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps): ReactNode {
  return (
    <ChipRow
      accessibilityLabel="Filter by category"
      options={FILTER_OPTIONS}
      value={category}
      onChange={onChange}
    />
  );
}
