import { parseList } from '../../domain/grammar';

/** Ordinary words that resemble a product, and so are never corrected to it. */
export const COMMON_WORDS = parseList(`
  abuela, abuelo, amiga, amigo, antes, árbol, artes, ayuda, baile, bajar,
  barco, beber, bonita, borde, broma, busca, calle, campo, canto, casos,
  cerro, chica, chico, cinco, claro, clase, clave, clima, coche, colegio,
  comer, contar, costo, crear, creer, cuarto, cuento, culpa, danza, deberes,
  dejar, drama, ellos, enero, entre, escuela, especial, estar, estas, estos,
  etapa, fácil, fiesta, final, fondo, forma, fotos, frente, gente, grado,
  gratis, grave, haber, habla, hacia, hasta, hijos, hotel, joven, jugar,
  junto, largo, letra, lindo, listo, llama, llena, lucha, lugar, lunes, madre,
  manera, marcha, martes, marzo, materia, mejor, menor, menos, mente, mismo,
  moral, mucha, mucho, multa, mundo, museo, noche, norma, notas, padre,
  página, pagos, paseo, pelea, perro, pesar, placer, playa, plaza, pobre,
  poder, porque, primera, pueblo, puente, puerto, puesto, queda, regalo,
  reina, renta, resto, reunión, riesgo, salón, salvo, selva, semana, señor,
  signo, sueldo, sueño, también, tanto, tarde, tarea, temas, tener, terminar,
  tiempo, tomar, torre, trabajo, trato, turno, usado, valle, vender, venta,
  viaje, viene, visita, visto, volar, zonas`);
