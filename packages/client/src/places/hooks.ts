import { type Day, type DayLookUp, type FoundPlace, type FoundPlaces, type Location, messageOf } from '@shootday/core';
import { useCallback, useEffect, useState } from 'react';
import { useClient, useLive, useWorkspace } from '../react/hooks';
import { useTask } from '../react/use-task';

export interface LookUpState extends Partial<DayLookUp> {
  busy: boolean;
  tryAgain(): void;
}

/** Has the server pin the day's addresses and fetch its weather, again whenever they change. The results come by sync. */
export function useLookUp({ shoot, locations }: Day): LookUpState {
  const client = useClient();
  const offline = useLive(({ connection }) => connection === 'offline');
  const allowed = useWorkspace()?.settings.lookUps;
  const [tries, setTries] = useState(0);
  const [reply, setReply] = useState<Partial<DayLookUp> & { to: string }>();
  const places = locations.all().map(({ address, lat, lng }) => [address, lat, lng]);
  const question = JSON.stringify([shoot.id, shoot.date, shoot.timeZone, shoot.mainLocationId, places, allowed, tries]);
  useEffect(() => {
    if (offline) return;
    let wanted = true;
    void client
      .flush()
      .then(() => client.api.post<DayLookUp>(`shoots/${shoot.id}/look-ups`))
      .catch((error) => ({ problem: messageOf(error) }))
      .then((answer) => wanted && setReply({ ...answer, to: question }));
    return () => {
      wanted = false;
    };
  }, [client, shoot.id, question, offline]);
  const answered = reply?.to === question;
  return {
    ...(answered ? reply : { services: reply?.services }),
    busy: !answered && !offline,
    tryAgain: () => setTries(tries + 1),
  };
}

export interface PlaceSearch {
  busy: boolean;
  error?: string;
  places?: FoundPlace[];
  search(): Promise<void>;
  close(): void;
}

/** A location's other matches on the map, or its nearest hospitals. With `atOnce`, nobody has to ask. */
export function usePlaceSearch(
  shootId: string,
  location: Location,
  list: 'matches' | 'hospitals',
  atOnce = false,
): PlaceSearch {
  const client = useClient();
  const { busy, error, run } = useTask();
  const [found, setFound] = useState<FoundPlaces & { about: string }>();
  const about = JSON.stringify([location.address, location.lat, location.lng]);
  const path = `shoots/${shootId}/locations/${location.id}/${list}`;
  const search = useCallback(
    () =>
      run(async () => {
        await client.flush();
        const reply = await client.api.get<FoundPlaces>(path);
        if (reply.problem) throw new Error(reply.problem);
        setFound({ ...reply, about });
      }),
    [client, run, path, about],
  );
  useEffect(() => {
    if (atOnce) void search();
  }, [atOnce, search]);
  return {
    busy,
    error,
    search,
    places: found?.about === about ? found.places : undefined,
    close: () => setFound(undefined),
  };
}
