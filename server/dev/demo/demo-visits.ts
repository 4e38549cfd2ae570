import { DUPLICATE_BOTTLE, MAIN_HANDLE, type DemoVisit } from "./demo-data";

/** Oldest first. The expired ones give the price ranges their history. */
// prettier-ignore
export const DEMO_VISITS: DemoVisit[] = [
  {
    hoursAgo: 1100, handle: "dusty_shelf", store: "stave",
    shelf: [["Eagle Rare 10 Year", 4499], ["Buffalo Trace", 3499], ["Sazerac Rye", 3299], ["Wild Turkey 101", 2799]],
  },
  {
    hoursAgo: 800, handle: "high_rye", store: "corner",
    shelf: [["Buffalo Trace", 3399], ["Sazerac Rye", 3499], ["Wild Turkey 101", 2899], ["Fortaleza Reposado", 7999]],
  },
  {
    hoursAgo: 500, handle: MAIN_HANDLE, store: "highland",
    shelf: [["Buffalo Trace", 3399], ["Eagle Rare 10 Year", 4799], ["Blanton's Single Barrel", 7999], ["Maker's Mark", 2999]],
  },
  {
    hoursAgo: 216, handle: "cask_strength", store: "depot",
    shelf: [["Eagle Rare 10 Year", 5999], ["Buffalo Trace", 3599], ["Fortaleza Reposado", 8999], ["Maker's Mark", 3199]],
  },
  {
    hoursAgo: 70, handle: "char_no_4", store: "depot",
    shelf: [["Weller Antique 107", 6499, "rare"], ["Woodford Reserve", 3899], ["Four Roses Single Barrel", 4699]],
    confirmations: [["neat_pour", 30, "gone"], ["high_rye", 26, "gone"]],
  },
  {
    hoursAgo: 56, handle: "agave_trail", store: "riverside",
    shelf: [["Eagle Rare 10 Year", 3999], ["Fortaleza Reposado", 7499, "rare"], ["Sazerac Rye", 2849], ["Tequila Ocho Plata", 4799, "new"]],
    confirmations: [["dusty_shelf", 50]],
  },
  {
    hoursAgo: 30, handle: "neat_pour", store: "oak",
    shelf: [["Elijah Craig Small Batch", 3199], ["Rittenhouse Rye", 2699], ["Maker's Mark", 2899]],
    confirmations: [["char_no_4", 8, "gone"]],
  },
  {
    hoursAgo: 20, handle: "flip_king", store: "corner",
    shelf: [["Weller 12 Year", 24999, "rare"]],
    flags: [["high_rye", "resale"], ["peat_repeat", "fake"], ["neat_pour", "offensive"]],
  },
  {
    hoursAgo: 11, handle: "dusty_shelf", store: "stave",
    shelf: [["Blanton's Single Barrel", 18999], [DUPLICATE_BOTTLE.name, 4999], ["Booker's Bourbon", 9999]],
    flags: [["cask_strength", "wrong_price"]],
  },
  {
    hoursAgo: 9, handle: MAIN_HANDLE, store: "corner",
    shelf: [["Wild Turkey 101", 2199], ["Hendrick's Gin", 3499]],
    confirmations: [["cask_strength", 6]],
  },
  {
    hoursAgo: 7, handle: "peat_repeat", store: "highland",
    shelf: [["Springbank 10 Year", 9499, "rare"], ["Laphroaig 10 Year", 5499], ["Redbreast 12 Year", 6999], ["Green Spot", 6499, "new"]],
  },
  {
    hoursAgo: 5, handle: "rickhouse_7", store: "oak",
    shelf: [["Eagle Rare 10 Year", 4499, "rare"], ["Buffalo Trace", 2799], ["Blanton's Single Barrel", 7499], ["Old Grand-Dad", 1999]],
    confirmations: [["high_rye", 4], ["agave_trail", 2], ["peat_repeat", 0.4]],
  },
  {
    hoursAgo: 3, handle: "rickhouse_7", store: "highland",
    shelf: [["Weller Antique 107", 5999, "rare"], ["Wild Turkey Rare Breed", 5499, "new"], ["Elijah Craig Barrel Proof", 7499, "new"]],
  },
];
