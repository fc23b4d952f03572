import { Suspense, lazy, type ComponentType, type ReactElement } from 'react';

/** Evaluates a view's module when the view is first rendered. */
export function createLazyView<Props extends object>(
  loadView: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const LoadedView = lazy(async () => ({ default: await loadView() }));

  return function LazyView(props: Props): ReactElement {
    return (
      <Suspense>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}
