// NetInfo listens to the connection type where a browser has one, and then misses `online`.
const EVENTS = ['online', 'offline', 'visibilitychange'];

export function onWakeUp(listener: () => void): () => void {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
