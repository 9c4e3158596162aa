/**
 * What the driver was promised, by haul. A haul is a ticket and its corrections, and its id is
 * typed into the ticket's note. A version is a net weight with the photos' bytes.
 *
 * A command has one of three outcomes: 'confirmed', 'refused', or 'unknown' when a kill or the
 * session's end cut it short, after which either result is correct.
 */
export function createModel() {
  const hauls = new Map();

  return {
    hauls,

    recordSubmit({ haulId, driverId, version, outcome }) {
      if (outcome === 'refused') {
        return;
      }
      const haul = hauls.get(haulId) ?? {
        driverId,
        isRequired: false,
        validVersions: [],
        allVersions: [],
        deletedTicketIds: [],
      };
      hauls.set(haulId, haul);
      haul.allVersions.push(version);
      haul.validVersions = outcome === 'confirmed' ? [version] : [...haul.validVersions, version];
      haul.isRequired ||= outcome === 'confirmed';
    },

    /** After "Discard changes" or a deletion, whichever version dispatch already has may stay. */
    recordDiscard({ haulId, outcome }) {
      if (outcome !== 'refused') {
        hauls.get(haulId).validVersions = [...hauls.get(haulId).allVersions];
      }
    },

    recordDeletion({ haulId, ticketId, outcome }) {
      this.recordDiscard({ haulId, outcome });
      hauls.get(haulId).isRequired &&= outcome === 'refused';
      if (outcome === 'confirmed') {
        hauls.get(haulId).deletedTicketIds.push(ticketId);
      }
    },
  };
}
