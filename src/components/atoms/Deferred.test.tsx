import { render } from '@testing-library/react-native';
import { Profiler, useLayoutEffect } from 'react';
import { Deferred } from './Deferred';

it('mounts its children in a later commit than its siblings', async () => {
  const events = [];
  function Part({ name }) {
    useLayoutEffect(() => {
      events.push(name);
    }, [name]);
    return null;
  }

  await render(
    <Profiler id="screen" onRender={() => events.push('commit')}>
      <Part name="summary" />
      <Deferred>
        <Part name="details" />
      </Deferred>
    </Profiler>,
  );

  expect(events).toEqual(['summary', 'commit', 'details', 'commit']);
});
