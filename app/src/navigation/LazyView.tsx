import { Component, lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorState, Loading } from '../components/states';
import type { Loader } from './areaRoutes';

interface BoundaryProps {
  fallback: ReactNode;
  children: ReactNode;
}

class Boundary extends Component<BoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}

const components = new WeakMap<object, unknown>();

function componentFor<Props>(load: Loader<Props>): ComponentType<Props> {
  if (!components.has(load)) components.set(load, lazy(load));
  return components.get(load) as ComponentType<Props>;
}

interface LazyViewProps<Props> {
  load: Loader<Props>;
  props: Props;
  /** Show nothing while it loads or if it fails. */
  silent?: boolean;
  /** Wait under the caller's own `Suspense`, so that several parts appear together. */
  grouped?: boolean;
}

/** Loads a part when it is first shown. If it fails, the rest of the app carries on. */
export function LazyView<Props extends object>({
  load,
  props,
  silent,
  grouped,
}: LazyViewProps<Props>): ReactNode {
  const [{ attempt, Part }, setTry] = useState(() => ({ attempt: 0, Part: componentFor(load) }));
  const retry = (): void => {
    components.delete(load);
    setTry({ attempt: attempt + 1, Part: componentFor(load) });
  };
  const failure = <ErrorState error={new Error('This screen could not open.')} onRetry={retry} />;
  const part = <Part {...props} />;
  return (
    <Boundary key={attempt} fallback={silent ? null : failure}>
      {grouped ? part : <Suspense fallback={silent ? null : <Loading />}>{part}</Suspense>}
    </Boundary>
  );
}
