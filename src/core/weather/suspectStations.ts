/**
 * Stations whose elevation in NOAA's files of March 2026 is wrong, most often because feet were entered as
 * metres. Found by comparison with the runway elevations of OurAirports (ourairports.com/data, public domain).
 */
export const SUSPECT_STATIONS: ReadonlySet<string> = new Set(
  `DXNG K16J K4V9 K57C K8A1 K8D3 K8D4 K98D KC24 KEOP KFRI KK24 KLLR KN24
  KN40 KO26 KO61 KOKH KS31 KU96 KXNI MMTG NCPL OYSY SPHY SPJR UBBB UBLC`.split(/\s+/),
);
