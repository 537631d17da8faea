import timeZones from '@vvo/tzdb/raw-time-zones.json';

interface TimeZoneSummary {
  /** The IANA name. */
  name: string;
  city: string;
  /** Such as "Japan · UTC+09:00", with the standard offset. */
  description: string;
  /** Other cities and names by which people look for the zone. */
  keywords: string;
}

/** Returns the city of an IANA zone name: "America/New_York" gives "New York". */
export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Lists `pinnedNames` first, whether or not the zone table has them, then the rest by city. */
export function listTimeZones(pinnedNames: string[]): TimeZoneSummary[] {
  const summaries = timeZones.map((zone) => ({
    name: zone.name,
    city: getTimeZoneCity(zone.name),
    description: `${zone.countryName} · UTC${zone.rawFormat.slice(0, '+00:00'.length)}`,
    keywords: [zone.alternativeName, ...zone.mainCities, ...zone.group].join(' '),
  }));
  const pinned = [...new Set(pinnedNames)].map(
    (name) =>
      summaries.find((summary) => summary.name === name) ?? {
        name,
        city: getTimeZoneCity(name),
        description: name,
        keywords: '',
      },
  );
  const others = summaries
    .filter(({ name }) => !pinnedNames.includes(name))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
  return [...pinned, ...others];
}
