import { type JoinLink, parseJoinLink } from "@waypick/sync";
import { useEffect } from "react";

import { usePlatform } from "../../platform";

/** Reports the join link that launched the app, and each later one. */
export function useJoinLinks(onJoinLink: (link: JoinLink) => void): void {
  const { deepLinks } = usePlatform();
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const link = url === null ? null : parseJoinLink(url);
      if (link) onJoinLink(link);
    }
    void deepLinks.getInitialUrl().then(handleUrl);
    return deepLinks.subscribe(handleUrl);
  }, [deepLinks, onJoinLink]);
}
