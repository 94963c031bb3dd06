import { CREATE_GARAGE } from './001-createGarage'
import { CREATE_TRIPS } from './002-createTrips'
import { CREATE_SCANS } from './003-createScans'
import { CREATE_CLIPS } from './004-createClips'

/** Each migration is a list of statements. Migration N takes `user_version` from N - 1 to N. */
export const MIGRATIONS = [CREATE_GARAGE, CREATE_TRIPS, CREATE_SCANS, CREATE_CLIPS]
