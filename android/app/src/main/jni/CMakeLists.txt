cmake_minimum_required(VERSION 3.13)

# React Native's default setup. A .cpp file in this directory would replace its
# OnLoad.cpp, so the app's own sources live in a subdirectory.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_library(pcmconverter SHARED audio/PcmConverterJni.cpp)
target_include_directories(pcmconverter PRIVATE ../../../../../cpp)
# Optimised in debug builds too, or an import would take minutes.
target_compile_options(pcmconverter PRIVATE -std=c++20 -O2 -fexceptions)
