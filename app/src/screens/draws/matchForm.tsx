import type { DrawMatchDetail } from '@squash/core/draws/api';
import { namesOf, stageText } from '@squash/core/draws/wording';
import type { ComponentType, FunctionComponent, ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { Page } from '../../components/Page';
import { ErrorState, Skeleton } from '../../components/states';
import { useDrawMatch } from '../../services/draws';

export interface MatchFormProps {
  match: DrawMatchDetail;
}

export function MatchFact({ match }: MatchFormProps): ReactNode {
  const { A, B } = namesOf(match);
  return <Fact label={stageText(match)} value={`${A} v ${B}`} />;
}

/** Loads the route's match for a form, which must not start from a copy that is being replaced. */
export function matchForm(
  Form: ComponentType<MatchFormProps>,
): FunctionComponent<{ route: { params: { id: string } } }> {
  return function MatchForm({ route }): ReactNode {
    const { data, error, refetch, isFetching, isFetchedAfterMount } = useDrawMatch(route.params.id);
    if (data && (isFetchedAfterMount || !isFetching)) return <Form match={data} />;
    return (
      <Page surface="light">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Page>
    );
  };
}
