export function BodyDetailScreen(): null {
  return null;
}
