import type { ReactNode } from 'react';
import { useWords } from '@/i18n';
import { ApiFailure, describeFailure, recheckConnection, type Loadable } from '@/services/api';
import { ActionButton } from './ActionButton';
import { Blank, Spinner, type BlankProps } from './Blank';

type Props<Data> = {
  query: Loadable<Data>;
  /** Shown in place of an empty array or page, or when `isEmpty` says so. */
  empty?: BlankProps;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
};

function hasNoItems(data: unknown) {
  const items = data && typeof data === 'object' && 'items' in data ? data.items : data;
  return Array.isArray(items) && items.length === 0;
}

/** What was fetched earlier stays readable through a failure, unless access to it is gone. */
export function readableData<Data>({ data, error }: Loadable<Data>) {
  const withdrawn = error instanceof ApiFailure && (error.kind === 'missing' || error.kind === 'forbidden');
  return withdrawn ? undefined : data;
}

/** A query is a new object at each render. Apart from it, content is drawn again only when its data changes. */
function Content<Data>({ data, children }: { data: Data; children: (data: Data) => ReactNode }) {
  return <>{children(data)}</>;
}

/** Renders exactly one of loading, error with Retry, empty and content. */
export function QueryGate<Data>({ query, empty, isEmpty = hasNoItems, children }: Props<Data>) {
  const words = useWords();
  const { t } = words;
  const data = readableData(query);

  if (data !== undefined)
    return empty && isEmpty(data) ? <Blank {...empty} /> : <Content data={data}>{children}</Content>;
  if (!query.error && !query.isPaused) return <Spinner />;

  const kind = query.error instanceof ApiFailure ? query.error.kind : undefined;
  if (kind === 'forbidden')
    return <Blank icon="lock" title={t('common.notAllowed.title')} message={t('common.notAllowed.message')} />;
  if (kind === 'missing')
    return <Blank icon="search" title={t('common.notFound.title')} message={t('common.notFound.message')} />;

  const retry = () => {
    recheckConnection();
    void query.refetch();
  };
  return (
    <Blank
      icon={query.isPaused || kind === 'offline' ? 'offline' : 'error'}
      title={t('common.loadFailed')}
      message={query.isPaused ? t('common.failure.offline') : describeFailure(query.error, words)}
      action={<ActionButton variant="outlined" icon="refresh" label={t('common.retry')} onPress={retry} />}
    />
  );
}
