import { group } from "d3-array";
import { WHISKEY_CATEGORIES, type BottleCategory } from "../../catalog/categories";
import type { BundledProduct } from "../../catalog/bundled-catalog";
import type { ProductFacts } from "../../catalog/insert-bottles";
import { getFullName } from "../../catalog/product-identity";
import { listCandidates } from "./compare-names";
import { findDescriptiveWords } from "./descriptive-words";
import { createBrandInferrer } from "./infer-brand";
import { createBrandFinder } from "./known-brands";
import { createBundledMatcher } from "./match-bundled";
import type { ListedBottle } from "./price-list";
import { createNameSpeller } from "./spelling";

/** Below it, a whiskey is a flavored one. */
const MIN_WHISKEY_PROOF = 80;

/** Where the list does not tell, a product has the category of its brand's flagship. */
function inferCategory(
  { category, proof, isWhiskey }: ListedBottle,
  brandBottles: BundledProduct[],
): BottleCategory {
  const brandBottle = brandBottles.find((bottle) => bottle.isFlagship) ?? brandBottles[0];
  if (category || !brandBottle) return category ?? "other";
  const isPlausible = WHISKEY_CATEGORIES.includes(brandBottle.category)
    ? (proof ?? MIN_WHISKEY_PROOF) >= MIN_WHISKEY_PROOF
    : !isWhiskey;
  return isPlausible ? brandBottle.category : "other";
}

/** Gives each row its bundled product, or else a new product with a readable name and a brand. */
export function identifyProducts(
  listedBottles: ListedBottle[],
  bundledBottles: BundledProduct[],
): { listed: ListedBottle; product: ProductFacts }[] {
  const bottlesByBrand = group(bundledBottles, (bottle) => bottle.brand);
  const descriptiveWords = findDescriptiveWords(bundledBottles);
  const spellName = createNameSpeller(bundledBottles.map((bottle) => bottle.name));
  const spelledBottles = listedBottles.map((listed) => ({
    ...listed,
    name: spellName(getFullName(listed)),
  }));
  const findKnownBrand = createBrandFinder([...bottlesByBrand.keys()]);
  const inferBrand = createBrandInferrer(
    spelledBottles.map(({ name }) => name),
    descriptiveWords,
  );
  // The brand in a nickname is respelled like the one in a listed name.
  const candidates = bundledBottles.flatMap((bottle) =>
    listCandidates(bottle, (name) => findKnownBrand(name)?.name ?? name),
  );
  const findBundledProduct = createBundledMatcher(candidates, descriptiveWords);

  return spelledBottles.map((spelled) => {
    const branded = findKnownBrand(spelled.name) ?? {
      brand: spellName(spelled.brand) || inferBrand(spelled.name),
    };
    const listed = { ...spelled, ...branded };
    const category = inferCategory(listed, bottlesByBrand.get(listed.brand) ?? []);
    return { listed, product: findBundledProduct(listed) ?? { ...listed, category } };
  });
}
