export interface LookUpServices {
  /** A server with the API of Photon. */
  placesUrl: string;
  /** A server with the API of MET Norway's Locationforecast 2.0. */
  weatherUrl: string;
  /** Whom the callsheet credits. The default is the host's name. */
  weatherSource?: string;
}

export const PUBLIC_LOOK_UP_SERVICES: LookUpServices = {
  placesUrl: 'https://photon.komoot.io',
  weatherUrl: 'https://api.met.no/weatherapi/locationforecast/2.0',
  weatherSource: 'MET Norway',
};
