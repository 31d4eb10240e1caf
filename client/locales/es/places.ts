import type { places as en } from '../en/places';

export const places: typeof en = {
  venue: {
    search: 'Dirección, localidad, coordenadas o enlace',
    whyPosition: 'Salver lee tu ubicación una vez para situar el lugar donde estás.',
  },
  home: {
    search: 'Busca tu localidad',
    whyPosition:
      'Salver lee tu ubicación una vez para fijar tu domicilio. Tu agencia ve la localidad y la distancia, nunca el punto exacto.',
  },
  savedOrTown: 'Lugar guardado, localidad o enlace',
  savedOrAddress: 'Lugar guardado, dirección o enlace',
  pasteOrTown: 'Enlace de mapa, coordenadas o localidad',
  noStreets:
    'Este servidor no tiene direcciones cargadas. Pega un enlace de mapa o unas coordenadas, usa tu ubicación, o busca la localidad y coloca el marcador.',
  kinds: { venue: 'Lugar guardado', town: 'Localidad', street: 'Calle', address: 'Dirección' },
  map: 'Mapa. Púlsalo para mover el marcador.',
  pressToMove: 'Pulsa el mapa para mover el marcador.',
  approximate:
    'Este marcador es aproximado, así que el fichaje podría rechazarse en la puerta. Pulsa el mapa en la entrada, pega un enlace de mapa o usa tu ubicación allí.',
  useMyPosition: 'Usar mi ubicación',
  usePosition: 'Usar estas coordenadas',
  credits: 'Localidades de GeoNames. Direcciones de OpenAddresses.',
  searching: 'Buscando…',
  nothingFound: 'Sin resultados. Prueba con la localidad más cercana o pega unas coordenadas.',
  linkWithoutPosition:
    'Este enlace no contiene coordenadas. Ábrelo y copia la dirección completa del navegador o las coordenadas del lugar.',
  noPermission: 'Salver no puede leer tu ubicación. Permítelo en los ajustes del dispositivo.',
  noFix: 'No se ha podido obtener tu ubicación.',
};
