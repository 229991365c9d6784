import { createEmitter } from '../../src/services/emitter';

export function createFakeLifecycle() {
  const resumeEvents = createEmitter();
  const backgroundEvents = createEmitter();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribeToResume: resumeEvents.addListener,
    subscribeToBackground: backgroundEvents.addListener,
    enterBackground() {
      isInForeground = false;
      backgroundEvents.emitEvent();
    },
    enterForeground() {
      isInForeground = true;
      resumeEvents.emitEvent();
    },
  };
}
