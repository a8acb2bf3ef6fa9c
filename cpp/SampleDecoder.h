#pragma once

#include <bit>
#include <cmath>
#include <cstdint>
#include <map>
#include <stdexcept>
#include <string>

namespace takeapart {

/** Converts one stored sample to a float whose full scale is 1. */
struct SampleDecoder {
  size_t sampleBytes;
  float (*decode)(const uint8_t *bytes);
};

namespace samples {

template <int byteCount, std::endian order>
uint64_t readBits(const uint8_t *bytes) {
  uint64_t bits = 0;
  for (int i = 0; i < byteCount; i++) {
    bits = bits << 8 | bytes[order == std::endian::big ? i : byteCount - 1 - i];
  }
  return bits;
}

template <int byteCount, std::endian order>
float decodeSigned(const uint8_t *bytes) {
  const auto bits = readBits<byteCount, order>(bytes) << (32 - 8 * byteCount);
  return static_cast<float>(static_cast<int32_t>(bits)) / 2147483648.0f;
}

template <typename Float, typename Bits, std::endian order>
float decodeFloat(const uint8_t *bytes) {
  const auto bits = static_cast<Bits>(readBits<sizeof(Bits), order>(bytes));
  const auto sample = static_cast<float>(std::bit_cast<Float>(bits));
  return std::isfinite(sample) ? sample : 0;
}

inline float decodeUnsigned8(const uint8_t *bytes) {
  return (*bytes - 128) / 128.0f;
}

// A-law and mu-law (ITU-T G.711): a sign, a 3-bit exponent, a 4-bit mantissa.

inline float decodeALaw(const uint8_t *bytes) {
  const int code = *bytes ^ 0x55;
  const int exponent = code >> 4 & 7;
  const int mantissa = (code & 15) << 4 | 8;
  const int level = exponent ? (mantissa + 256) << (exponent - 1) : mantissa;
  return (code & 0x80 ? level : -level) / 32768.0f;
}

inline float decodeMuLaw(const uint8_t *bytes) {
  constexpr int kBias = 132;
  const int code = *bytes ^ 0xff;
  const int level = ((((code & 15) << 3) + kBias) << (code >> 4 & 7)) - kBias;
  return (code & 0x80 ? -level : level) / 32768.0f;
}

}  // namespace samples

/** `encoding` is a raw format as ffmpeg names it. */
inline SampleDecoder getSampleDecoder(const std::string &encoding) {
  using namespace samples;
  using std::endian;
  static const std::map<std::string, SampleDecoder> decoders = {
      {"u8", {1, decodeUnsigned8}},
      {"s8", {1, decodeSigned<1, endian::little>}},
      {"s16le", {2, decodeSigned<2, endian::little>}},
      {"s16be", {2, decodeSigned<2, endian::big>}},
      {"s24le", {3, decodeSigned<3, endian::little>}},
      {"s24be", {3, decodeSigned<3, endian::big>}},
      {"s32le", {4, decodeSigned<4, endian::little>}},
      {"s32be", {4, decodeSigned<4, endian::big>}},
      {"f32le", {4, decodeFloat<float, uint32_t, endian::little>}},
      {"f32be", {4, decodeFloat<float, uint32_t, endian::big>}},
      {"f64le", {8, decodeFloat<double, uint64_t, endian::little>}},
      {"f64be", {8, decodeFloat<double, uint64_t, endian::big>}},
      {"alaw", {1, decodeALaw}},
      {"mulaw", {1, decodeMuLaw}},
  };
  if (!decoders.contains(encoding)) {
    throw std::invalid_argument("Unsupported encoding \"" + encoding + "\"");
  }
  return decoders.at(encoding);
}

}  // namespace takeapart
