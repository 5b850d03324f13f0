import { Tabs } from '@mantine/core';
import { useIsOneOf } from '@shootday/client/react';
import { OWNERS } from '@shootday/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { DownloadButton } from '../files/download-button';
import { Page } from '../kit/page';
import { useLoadedWorkspace } from '../members/workspace-context';
import { PersonalDataView } from '../personal-data/personal-data-view';
import { ReleaseSearch } from './release-search';
import { TermsEditor } from './terms-editor';

const SEARCH = { name: 'all', title: 'All shoots', View: ReleaseSearch };
const TERMS = { name: 'terms', title: 'Terms', View: TermsEditor };
const PERSON = { name: 'person', title: 'A person’s data', View: PersonalDataView };

export function ReleasesPage(): ReactNode {
  const [params, setParams] = useSearchParams();
  const views = useIsOneOf(OWNERS) ? [SEARCH, TERMS, PERSON] : [SEARCH, TERMS];
  const current = views.find(({ name }) => name === params.get('view')) ?? SEARCH;
  const unread = useLoadedWorkspace().releaseTerms.size === 0;
  return (
    <Page
      title="Releases"
      about={unread ? 'People are signing the terms that came with Shootday. Have a lawyer read them.' : undefined}
      actions={
        <DownloadButton fileName="Shootday seal.cer" from={(api) => api.getBytes('releases/certificate')}>
          Sealing certificate
        </DownloadButton>
      }
    >
      <Tabs value={current.name} onChange={(view) => setParams({ view: view ?? '' })}>
        <Tabs.List>
          {views.map(({ name, title }) => (
            <Tabs.Tab key={name} value={name}>
              {title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={current.name} pt="md">
          <current.View />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
