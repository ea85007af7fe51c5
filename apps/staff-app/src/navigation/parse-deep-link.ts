const APP_LINK_PATTERN = /^(?:app|chalkline):\/\/([^?#]+)/i;

interface DeepLink {
  /** The `deepLink` of a `ScreenDefinition`. */
  linkName: string;
  id?: string;
}

/** Parses `app://<screen>/<id>`. Returns null for another scheme or a link without a screen. */
export function parseDeepLink(url: string): DeepLink | null {
  const [linkName, id] = APP_LINK_PATTERN.exec(url)?.[1]?.split('/').filter(Boolean) ?? [];
  // `id` becomes a segment of a request path, where ".." would name another endpoint.
  return linkName ? { linkName, id: id?.match(/^[\w-]+$/)?.[0] } : null;
}
