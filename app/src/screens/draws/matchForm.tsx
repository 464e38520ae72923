import type { DrawMatchDetail } from '@squash/core/draws/api';
import { namesOf, stageText } from '@squash/core/draws/wording';
import type { ComponentType, FunctionComponent, ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { WhenLoaded } from '../../components/WhenLoaded';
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
    const query = useDrawMatch(route.params.id);
    return (
      <WhenLoaded fresh={query.isFetching} surface="light" query={query}>
        {(match) => <Form match={match} />}
      </WhenLoaded>
    );
  };
}
