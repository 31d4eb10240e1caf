export const places = {
  venue: {
    search: 'Address, town, coordinates or map link',
    whyPosition: 'Salver reads your position once, to put the venue’s pin where you stand.',
  },
  home: {
    search: 'Search for your town',
    whyPosition:
      'Salver reads your position once, to set your home. Your agency sees the town and the distance, never the spot.',
  },
  savedOrTown: 'Saved venue, town or map link',
  savedOrAddress: 'Saved venue, address or link',
  pasteOrTown: 'Map link, coordinates or town',
  noStreets:
    'Street addresses are not loaded on this server. Paste a map link or coordinates, use your position, or find the town and drop a pin.',
  kinds: { venue: 'Saved venue', town: 'Town', street: 'Street', address: 'Address' },
  map: 'Map. Press it to move the pin.',
  pressToMove: 'Press the map to move the pin.',
  approximate:
    'This pin is approximate, so check-in may be refused at the door. Press the map at the entrance, paste a map link, or use your position there.',
  useMyPosition: 'Use my position',
  usePosition: 'Use these coordinates',
  credits: 'Towns from GeoNames. Addresses from OpenAddresses.',
  searching: 'Searching…',
  nothingFound: 'Nothing found. Try the nearest town, or paste coordinates.',
  linkWithoutPosition:
    'This link holds no coordinates. Open it, then copy the full address from the browser, or the coordinates of the place.',
  noPermission: 'Salver may not read your position. Allow it in your device’s settings.',
  noFix: 'Your position could not be found.',
};
