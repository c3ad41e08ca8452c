import type { StockPhotoKey } from "@/features/photos/covers";

export const PHOTO_LICENCES = {
  "CC0 1.0": "https://creativecommons.org/publicdomain/zero/1.0/",
  "CC BY 3.0": "https://creativecommons.org/licenses/by/3.0/",
  "CC BY 4.0": "https://creativecommons.org/licenses/by/4.0/",
  "CC BY-SA 3.0 US": "https://creativecommons.org/licenses/by-sa/3.0/us/",
  "CC BY-SA 4.0": "https://creativecommons.org/licenses/by-sa/4.0/",
};

type Credit = [title: string, author: string, licence: keyof typeof PHOTO_LICENCES];

/** assets/covers/CREDITS.md says where each of these facts comes from. */
export const CREDITS: Record<StockPhotoKey, Credit> = {
  "alpine-lake": ["Lake Sherburne", "Jacob W. Frank, US National Park Service", "CC0 1.0"],
  "city-skyline": ["Singaporean Cityscape", "Romain Guy", "CC0 1.0"],
  "city-sunset": ["Beacon Street Sunset", "Matthew Landers", "CC0 1.0"],
  "desert-dunes": ["Extreme Desert Hike", "Luca Zanon", "CC0 1.0"],
  "forest-waterfall": [
    "Autumn clear water waterfall landscape",
    "© ForestWander (www.forestwander.com)",
    "CC BY-SA 3.0 US",
  ],
  "lagoon-jetty": ["Maldives", "© 2008 Nevit Dilmen", "CC BY 3.0"],
  "mountain-trail": ["Picos de Europa", "© 2018 Aitzol Berasategi", "CC BY 4.0"],
  "red-canyon": ["Cedar Breaks National Monument", "© Michael Gäbler", "CC BY 3.0"],
  "roman-colosseum": ["Roman Colosseum", "Bence Boros", "CC0 1.0"],
  "ski-slope": ["Parry Peak from Winter Park", "© EpicV27", "CC BY 3.0"],
  "tea-hills": ["Amidst the Tea Gardens", "Vivek Kumar", "CC0 1.0"],
  "tropical-beach": ["Anse Source d’Argent, La Digue", "© Tobias Alt (Tobi 87)", "CC BY-SA 4.0"],
};
