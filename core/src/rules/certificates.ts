interface Certificate {
  title: string;
  expiresOn: string | null;
  verified: boolean;
}

/**
 * Returns the earliest expiry among certificates that have not been renewed, or null if none expires.
 * A renewal is a verified certificate with the same title and a later expiry, or no expiry.
 */
export function getCertificatesValidThrough(certificates: Certificate[]): string | null {
  let earliestExpiry: string | null = null;
  for (const { title, expiresOn } of certificates) {
    if (expiresOn === null) continue;
    const isRenewed = certificates.some(
      (other) =>
        other.verified &&
        other.title.toLowerCase() === title.toLowerCase() &&
        (other.expiresOn === null || other.expiresOn > expiresOn),
    );
    if (!isRenewed && (earliestExpiry === null || expiresOn < earliestExpiry))
      earliestExpiry = expiresOn;
  }
  return earliestExpiry;
}
