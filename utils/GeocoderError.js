import { UserError } from './UserError';

const MESSAGES = {
  permission: 'Address search needs location access on this phone.',
  unavailable: 'Address search isn’t working right now.',
};

/** The rejection of every Geocoder. `reason` is 'permission' or 'unavailable'. */
export class GeocoderError extends UserError {
  constructor(reason, options) {
    super(MESSAGES[reason], options);
    this.reason = reason;
  }
}
