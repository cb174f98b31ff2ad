import CloudSun from "lucide-react-native/icons/cloud-sun";
import Hexagon from "lucide-react-native/icons/hexagon";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Scooter from "lucide-react-native/icons/scooter";
import Shapes from "lucide-react-native/icons/shapes";
import Type from "lucide-react-native/icons/type";

const CC_BY_LICENCE = { label: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" };

/** Link labels are proper names, which no language translates. */
export const CREDITS = [
  {
    name: "cities",
    icon: MapPin,
    links: [{ label: "GeoNames", url: "https://www.geonames.org" }, CC_BY_LICENCE],
  },
  {
    name: "weather",
    icon: CloudSun,
    links: [{ label: "Open-Meteo.com", url: "https://open-meteo.com" }, CC_BY_LICENCE],
  },
  {
    name: "maps",
    icon: MapIcon,
    links: [{ label: "Google Maps", url: "https://maps.google.com/help/terms_maps/" }],
  },
  { name: "hexagons", icon: Hexagon, links: [{ label: "H3", url: "https://h3geo.org" }] },
  {
    name: "catalogue",
    icon: Scooter,
    links: [
      { label: "ev-scooter-calculator", url: "https://github.com/RepousiosJim/ev-scooter-calculator" },
      { label: "recurretumulta", url: "https://github.com/danielsanchezverdasco-art/recurretumulta" },
      { label: "piecestrottinettes.fr", url: "https://github.com/nolandiliegro-ops/piecestrottinettes.fr" },
      { label: "patinetesdgt", url: "https://github.com/koko004/patinetesdgt" },
      { label: "Rangely", url: "https://github.com/cristicoroama/Rangely" },
      { label: "voltforge", url: "https://github.com/abajbejsenov020-hash/voltforge" },
      { label: "ScooterBooster", url: "https://github.com/LatinGeek/ScooterBooster" },
      { label: "eatsip365.com", url: "https://eatsip365.com/a-safety-review-of-the-razor-electric-scooter" },
    ],
  },
  {
    name: "fonts",
    icon: Type,
    links: [
      { label: "Inter", url: "https://github.com/rsms/inter" },
      { label: "Barlow", url: "https://github.com/jpt/barlow" },
    ],
  },
  { name: "icons", icon: Shapes, links: [{ label: "Lucide", url: "https://lucide.dev" }] },
] as const;
