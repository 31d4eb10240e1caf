import type { places as en } from '../en/places';

export const places: typeof en = {
  venue: {
    search: 'Indirizzo, comune, coordinate o link',
    whyPosition:
      'Salver legge la tua posizione una volta, per mettere il segnaposto della sede dove ti trovi.',
  },
  home: {
    search: 'Cerca il tuo comune',
    whyPosition:
      'Salver legge la tua posizione una volta, per impostare casa tua. L’agenzia vede il comune e la distanza, mai il punto esatto.',
  },
  savedOrTown: 'Sede salvata, comune o link',
  savedOrAddress: 'Sede salvata, indirizzo o link',
  pasteOrTown: 'Link di una mappa, coordinate o comune',
  noStreets:
    'Su questo server non sono caricati gli indirizzi. Incolla il link di una mappa o le coordinate, usa la tua posizione, oppure cerca il comune e metti il segnaposto.',
  kinds: { venue: 'Sede salvata', town: 'Località', street: 'Via', address: 'Indirizzo' },
  map: 'Mappa. Toccala per spostare il segnaposto.',
  pressToMove: 'Tocca la mappa per spostare il segnaposto.',
  approximate:
    'Il segnaposto è approssimativo: la timbratura potrebbe essere rifiutata all’ingresso. Tocca la mappa sull’ingresso, incolla il link di una mappa o usa lì la tua posizione.',
  useMyPosition: 'Usa la mia posizione',
  usePosition: 'Usa queste coordinate',
  credits: 'Località da GeoNames. Indirizzi da OpenAddresses.',
  searching: 'Ricerca in corso…',
  nothingFound: 'Nessun risultato. Prova il comune più vicino o incolla le coordinate.',
  linkWithoutPosition:
    'Questo link non contiene coordinate. Aprilo, poi copia l’indirizzo completo dal browser o le coordinate del luogo.',
  noPermission:
    'Salver non può leggere la tua posizione. Consentilo nelle impostazioni del dispositivo.',
  noFix: 'Impossibile trovare la tua posizione.',
};
