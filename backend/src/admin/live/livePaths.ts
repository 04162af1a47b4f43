export function getSessionPath(liveSessionId: string): string {
  return `/admin/live/${liveSessionId}`;
}

export function getReservationPath(reservationId: string): string {
  return `/admin/live/claims/${reservationId}`;
}
