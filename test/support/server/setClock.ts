/** Unlike `advanceClockTo`, this runs no job. */
export function setClock({ clock }, instant) {
  return clock.advance(new Date(instant).getTime() - clock.now().getTime());
}
