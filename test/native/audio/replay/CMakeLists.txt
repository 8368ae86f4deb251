# Builds react-native-audio-api's C++ core, as patched in node_modules, into a trace player.
cmake_minimum_required(VERSION 3.22)
project(replay-audio-trace C CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_BUILD_TYPE Release)

set(NODE_MODULES "${CMAKE_CURRENT_SOURCE_DIR}/../../../../node_modules")
set(LIBRARY_DIRECTORY "${NODE_MODULES}/react-native-audio-api/common/cpp" CACHE PATH "")
set(REACT_COMMON "${NODE_MODULES}/react-native/ReactCommon")
set(CORE "${LIBRARY_DIRECTORY}/audioapi/core")

# The nodes that the sampler or the graph manager uses; the linker drops the code for the others.
file(GLOB LIBRARY_SOURCES
  "${CORE}/AudioNode.cpp"
  "${CORE}/AudioParam.cpp"
  "${CORE}/BaseAudioContext.cpp"
  "${CORE}/destinations/*.cpp"
  "${CORE}/effects/BiquadFilterNode.cpp"
  "${CORE}/effects/GainNode.cpp"
  "${CORE}/effects/StereoPannerNode.cpp"
  "${CORE}/effects/WaveShaperNode.cpp"
  "${CORE}/sources/AudioBufferBaseSourceNode.cpp"
  "${CORE}/sources/AudioBufferSourceNode.cpp"
  "${CORE}/sources/AudioFileSourceNode.cpp"
  "${CORE}/sources/AudioScheduledSourceNode.cpp"
  "${CORE}/sources/MediaElementAudioSourceNode.cpp"
  "${CORE}/utils/AudioGraphManager.cpp"
  "${CORE}/utils/buffer/BufferProcessorBase.cpp"
  "${CORE}/utils/buffer/SingleBufferProcessor.cpp"
  "${CORE}/utils/param/ParamRenderQueue.cpp"
  "${LIBRARY_DIRECTORY}/audioapi/dsp/VectorMath.cpp"
  "${LIBRARY_DIRECTORY}/audioapi/dsp/WaveShaper.cpp"
  "${LIBRARY_DIRECTORY}/audioapi/dsp/WsolaTimeStretcher.cpp"
  "${LIBRARY_DIRECTORY}/audioapi/dsp/r8brain/*.cpp"
  "${LIBRARY_DIRECTORY}/audioapi/libs/pffft/*.c"
  "${LIBRARY_DIRECTORY}/audioapi/utils/events/*.cpp"
)

add_executable(replay-audio-trace main.cpp graph-player.cpp ${LIBRARY_SOURCES})
target_include_directories(replay-audio-trace SYSTEM PRIVATE
  "${LIBRARY_DIRECTORY}"
  "${REACT_COMMON}/callinvoker"
  "${REACT_COMMON}/jsi"
)
target_compile_definitions(replay-audio-trace PRIVATE
  RN_AUDIO_API_TEST=1
  RN_AUDIO_API_ENABLE_WORKLETS=0
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1
)
# The library's Android build turns on the vector instructions that every such CPU has.
if(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  target_compile_definitions(replay-audio-trace PRIVATE HAVE_X86_SSE2=1)
elseif(CMAKE_SYSTEM_PROCESSOR MATCHES "aarch64|arm64")
  target_compile_definitions(replay-audio-trace PRIVATE HAVE_ARM_NEON_INTRINSICS=1)
endif()
# VectorMath.cpp uses uintptr_t without including stdint.h, which compiles only with libc++.
set_source_files_properties("${LIBRARY_DIRECTORY}/audioapi/dsp/VectorMath.cpp"
  PROPERTIES COMPILE_OPTIONS "-include;stdint.h")
target_compile_options(replay-audio-trace PRIVATE -ffunction-sections -fdata-sections)
target_link_options(replay-audio-trace PRIVATE -Wl,--gc-sections)
