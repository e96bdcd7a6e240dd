import { type Grammar, parseList } from '../../domain/grammar';
import { COMMON_WORDS } from './commonWords';

export const GRAMMAR: Grammar = {
  conjunctions: ['y'],

  numberWords: parseList(`
    dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce,
    quince, veinte, treinta`),
  indefiniteArticles: parseList(`
    un, una, uno, medio, media, un cuarto de, cuarto de`),
  collectiveNumbers: parseList('docena, docenas'),
  halfWords: ['medio', 'media'],
  amountUnits: parseList(`
    grs, gramo, gramos, kilogramo, kilogramos, libra, libras, onza, onzas, lt,
    lts, litro, litros, galón, galones, taza, tazas, cucharada, cucharadas,
    bandeja, bandejas, barra, barras, bolsa, bolsas, bote, botes, botella,
    botellas, brik, briks, cabeza, cabezas, caja, cajas, cartón, cartones,
    diente, dientes, frasco, frascos, garrafa, garrafas, lata, latas, loncha,
    lonchas, malla, mallas, manojo, manojos, paquete, paquetes, par, pares,
    pieza, piezas, racimo, racimos, rebanada, rebanadas, rollo, rollos, saco,
    sacos, tarro, tarros, unidad, unidades, ud, uds`),
  attributiveUnits: [],
  sizeUnits: parseList(`
    metro, metros, pulgada, pulgadas, voltio, voltios, vatio, vatios, amperios,
    grados, por, en, capas, vías`),
  partitives: ['de'],

  headPosition: 'first',
  hasClosedCompounds: false,
  capitalizesNouns: false,
  hasFinalVerbs: false,
  stemRules: [
    [/ce$/, 'z'],
    [/e$/, ''],
    // Feminine adjectives and agent nouns: "nutritiva", "lijadora".
    [/(?<=...)(ic|iv|ad|os|ari|ori)a$/, '$1o'],
    [/dora$/, 'dor'],
  ],
  stopWords: parseList(`
    el, la, los, un, una, uno, del, al, a, mi, tu, su, más, otro, otra, nuevo, nueva,
    algo, poco, que, o, e, hoy, mañana`),
  prepositions: parseList('para, con, sin, en, por, contra, desde'),
  shoppingVerbs: parseList(`
    comprar, compra, traer, trae, coger, recoger, buscar, pedir, conseguir,
    llevar, reponer, necesito, necesitamos, falta, faltan, hay que, ir, pasar,
    no olvidar, acordarse, encargar, cambiar, hacer, devolver, renovar`),
  choreVerbs: parseList(`
    llamar, limpiar, lavar, regar, pasear, estudiar, ordenar, planchar, barrer,
    leer, escribir`),
  errandVerbs: [
    {
      categories: ['bank'],
      phrases: parseList(`
        ingresar, depositar, transferir, cobrar, domiciliar, pagar`),
    },
    {
      categories: ['post_office'],
      phrases: parseList(`
        enviar, mandar, franquear, certificar`),
      exceptions: parseList(`
        email, mensaje, whatsapp, dinero`),
    },
  ],
  decidingModifiers: [
    {
      categories: ['other'],
      phrases: parseList(`
        juguete, muñeco, lego, disfraz, disfraces, peluche, audio, vídeo, tv,
        televisor, pc, cpu, ordenador, computadora, impresora, smartphone,
        iphone, tablet, videojuego, videoconsola, hdmi, ethernet, informática,
        informático, multimedia, didáctico, educativo, teledirigido`),
      exceptions: parseList(`
        perro, gato, pila, pegamento, limpiador, toallitas, tornillo, portero`),
    },
    {
      categories: ['pharmacy'],
      phrases: parseList(`
        dental, dentales, facial, faciales, capilar, capilares, ortopédico,
        ortopédica, médico, médica, corporal, corporales`),
    },
  ],
  genericNouns: parseList(`
    kit, set, juego, accesorios, suministros, piezas, partes, productos,
    artículos, cosas, equipo, equipamiento, material, materiales, componentes,
    pack, paquete, lote, surtido, recambio, repuesto, sistema, unidad, tipo,
    sustituto, sucedáneo, ingredientes, caja, bolsa, botella, bote, lata,
    frasco, tarro, rollo, kilo, litro, docena, trozo, cuidado, herramientas,
    utensilios, aparato, dispositivo, polvo, extracto, lámina, placa, barra,
    puntas, bolas, mezcla, preparado, consumibles, elementos, complementos,
    conjunto, control,
    ayudas, protector, reemplazo, soluciones, corte, cubierta, pecho, dedos,
    brazos, sangre, cabezal`),
  descriptors: parseList(`
    negro, negra, blanco, blanca, gris, rojo, roja, azul, verde, amarillo,
    grande, pequeño, pequeña, mediano, mini, natural, madera, metal, acero,
    plástico, cristal, vidrio, algodón, hombre, mujer, niño, niña, eléctrico,
    eléctrica, fresco, fresca, ecológico,
    jardín, terraza, mural, picnic, infantil, infantiles, magnético, magnética`),
  commonWords: COMMON_WORDS,
};
